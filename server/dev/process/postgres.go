package process

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5"
)

// StartPostgres starts the cluster in directory/postgres, creating it when it is missing. Each setting has the form
// "name=value". The URL names the database "koyoi", which the caller or the development server creates.
func StartPostgres(directory string, settings ...string) (*Process, error) {
	output, err := exec.Command("pg_config", "--bindir").Output() //nolint:noctx // It exits at once.
	if err != nil {
		return nil, fmt.Errorf("locate the PostgreSQL binaries with pg_config: %w", err)
	}
	binaryDirectory := strings.TrimSpace(string(output))
	credential, err := findPostgresCredential()
	if err != nil {
		return nil, err
	}
	dataDirectory := filepath.Join(directory, "postgres")
	if _, err := os.Stat(dataDirectory); errors.Is(err, fs.ErrNotExist) {
		if err := createCluster(binaryDirectory, dataDirectory, credential); err != nil {
			return nil, err
		}
	}
	address, err := findFreeAddress()
	if err != nil {
		return nil, err
	}

	arguments := []string{
		filepath.Join(binaryDirectory, "postgres"), "-D", dataDirectory,
		"-h", address.IP.String(), "-p", strconv.Itoa(address.Port), "-c", "unix_socket_directories=",
	}
	for _, setting := range settings {
		arguments = append(arguments, "-c", setting)
	}
	postgres := &Process{
		URL:        fmt.Sprintf("postgres://postgres@%s/koyoi?sslmode=disable", address),
		arguments:  arguments,
		credential: credential,
		stopSignal: syscall.SIGINT, // Fast shutdown: SIGTERM would wait for every client to disconnect.
		logPath:    filepath.Join(directory, "postgres.log"),
		checkReady: func() error {
			connection, err := pgx.Connect(context.Background(), fmt.Sprintf("postgres://postgres@%s/postgres", address))
			if err != nil {
				return err
			}
			return connection.Close(context.Background())
		},
	}
	return postgres, postgres.Start()
}

func createCluster(binaryDirectory, dataDirectory string, credential *syscall.Credential) error {
	if err := os.Mkdir(dataDirectory, 0o700); err != nil {
		return err
	}
	if credential != nil {
		if err := os.Chown(dataDirectory, int(credential.Uid), int(credential.Gid)); err != nil {
			return err
		}
	}
	command := exec.Command(filepath.Join(binaryDirectory, "initdb"), //nolint:noctx // It exits within seconds.
		"--pgdata", dataDirectory, "--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync")
	command.SysProcAttr = &syscall.SysProcAttr{Credential: credential}
	if output, err := command.CombinedOutput(); err != nil {
		return errors.Join(fmt.Errorf("initdb: %w: %s", err, output), os.RemoveAll(dataDirectory))
	}
	return nil
}

// findPostgresCredential returns the postgres account for a root caller, because PostgreSQL refuses to run as root,
// and nil for any other caller.
func findPostgresCredential() (*syscall.Credential, error) {
	if os.Geteuid() != 0 {
		return nil, nil
	}
	account, err := user.Lookup("postgres")
	if err != nil {
		return nil, err
	}
	var credential syscall.Credential
	_, err = fmt.Sscan(account.Uid+" "+account.Gid, &credential.Uid, &credential.Gid)
	return &credential, err
}
