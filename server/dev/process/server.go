package process

import (
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"syscall"
)

// Build compiles the main package at importPath into directory and returns the executable's path.
func Build(directory, importPath string) (string, error) {
	executablePath := filepath.Join(directory, filepath.Base(importPath))
	command := exec.Command("go", "build", "-o", executablePath, importPath) //nolint:noctx // Ctrl-C reaches it directly.
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w: %s", importPath, err, output)
	}
	return executablePath, nil
}

// StartServer runs a server command with LISTEN_ADDRESS and the "NAME=value" entries of environment, logging beside
// its executable.
func StartServer(arguments []string, environment ...string) (*Process, error) {
	address, err := findFreeAddress()
	if err != nil {
		return nil, err
	}
	url := "http://" + address.String()
	server := &Process{
		URL:         url,
		arguments:   arguments,
		environment: append(environment, "LISTEN_ADDRESS="+address.String()),
		stopSignal:  syscall.SIGTERM,
		logPath:     arguments[0] + ".log",
		checkReady: func() error {
			response, err := http.Get(url + "/readyz") //nolint:noctx // The server times the request out.
			if err != nil {
				return err
			}
			defer response.Body.Close()
			if response.StatusCode != http.StatusOK {
				return fmt.Errorf("GET /readyz answered %s", response.Status)
			}
			return nil
		},
	}
	return server, server.Start()
}
