package process

import (
	"net"
	"path/filepath"
	"strconv"
	"syscall"
)

// StartRedis starts a Redis server without persistence, logging to directory.
func StartRedis(directory string) (*Process, error) {
	address, err := findFreeAddress()
	if err != nil {
		return nil, err
	}
	redis := &Process{
		URL: "redis://" + address.String(),
		arguments: []string{
			"redis-server", "--bind", address.IP.String(), "--port", strconv.Itoa(address.Port), "--dir", directory, "--save", "",
		},
		stopSignal: syscall.SIGTERM,
		logPath:    filepath.Join(directory, "redis.log"),
		checkReady: func() error {
			connection, err := net.DialTCP("tcp", nil, address)
			if err != nil {
				return err
			}
			return connection.Close()
		},
	}
	return redis, redis.Start()
}
