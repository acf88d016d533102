// Package process runs private PostgreSQL, Redis and server processes on loopback for the benchmark and the fault run.
package process

import (
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"syscall"
	"time"
)

const (
	startTimeout      = 2 * time.Minute
	readinessInterval = 50 * time.Millisecond
)

// Process is a child process that can be stopped and started again at the same address.
type Process struct {
	// URL is the address that clients connect to.
	URL string

	arguments   []string
	environment []string
	credential  *syscall.Credential
	stopSignal  syscall.Signal
	logPath     string
	checkReady  func() error

	command *exec.Cmd
	exited  chan struct{}
}

// Start launches the process and waits until it accepts requests.
func (p *Process) Start() error {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()

	command := exec.Command(p.arguments[0], p.arguments[1:]...) //nolint:noctx // Stop and Kill end it.
	command.Env = append(os.Environ(), p.environment...)
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	if err := command.Start(); err != nil {
		return err
	}
	exited := make(chan struct{})
	go func() {
		_ = command.Wait() // The exit status of a signalled process carries no information.
		close(exited)
	}()
	p.command, p.exited = command, exited

	if err := p.waitUntilReady(); err != nil {
		p.Stop()
		return fmt.Errorf("start %s (log in %s): %w", p.arguments[0], p.logPath, err)
	}
	return nil
}

// Stop shuts the process down gracefully and waits for it to exit. It does nothing to a process that has exited.
func (p *Process) Stop() { p.signalAndWait(p.stopSignal) }

// Kill ends the process with SIGKILL and waits for it to exit.
func (p *Process) Kill() { p.signalAndWait(syscall.SIGKILL) }

func (p *Process) signalAndWait(signal syscall.Signal) {
	_ = p.command.Process.Signal(signal) // Fails only when the process has already exited.
	<-p.exited
}

func (p *Process) waitUntilReady() error {
	timeout := time.After(startTimeout)
	for {
		err := p.checkReady()
		if err == nil {
			return nil
		}
		select {
		case <-p.exited:
			return errors.New("process exited")
		case <-timeout:
			return fmt.Errorf("not ready after %s: %w", startTimeout, err)
		case <-time.After(readinessInterval):
		}
	}
}

// findFreeAddress returns a loopback host and port that nothing listens on.
func findFreeAddress() (*net.TCPAddr, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, err
	}
	return listener.Addr().(*net.TCPAddr), listener.Close()
}
