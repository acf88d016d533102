package main

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"time"

	"github.com/redis/go-redis/v9"

	"koyoi.app/server/dev/process"
)

// cluster is two development servers and what they share.
type cluster struct {
	postgres, redis *process.Process
	servers         [2]*process.Process
	mediaDirectory  string
}

func (c *cluster) start(directory string) error {
	// When root starts it, PostgreSQL runs as another account, which must reach its data directory.
	if err := os.Chmod(directory, 0o755); err != nil {
		return err
	}
	executablePath, err := process.Build(directory, "koyoi.app/server/dev/devserver")
	if err != nil {
		return err
	}
	if c.redis, err = process.StartRedis(directory); err != nil {
		return err
	}
	if c.postgres, err = process.StartPostgres(directory); err != nil {
		return err
	}
	c.mediaDirectory = filepath.Join(directory, "media")
	for index := range c.servers {
		c.servers[index], err = process.StartServer([]string{executablePath},
			"DATABASE_URL="+c.postgres.URL, "REDIS_URL="+c.redis.URL, "MEDIA_DIRECTORY="+c.mediaDirectory)
		if err != nil {
			return err
		}
	}
	return nil
}

// stop ends the processes that start has launched.
func (c *cluster) stop() {
	for _, child := range []*process.Process{c.servers[0], c.servers[1], c.postgres, c.redis} {
		if child != nil {
			child.Stop()
		}
	}
}

func (c *cluster) getServerURLs() [2]string {
	return [2]string{c.servers[0].URL, c.servers[1].URL}
}

// freezeRedis makes Redis accept commands without answering them, for duration.
func (c *cluster) freezeRedis(duration time.Duration) error {
	options, err := redis.ParseURL(c.redis.URL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()
	return client.ClientPause(context.Background(), duration).Err()
}

// blockMediaDirectory puts a file in the directory's place, because permissions would not stop root.
func (c *cluster) blockMediaDirectory() error {
	return errors.Join(os.Rename(c.mediaDirectory, c.mediaDirectory+".saved"), os.WriteFile(c.mediaDirectory, nil, 0o400))
}

func (c *cluster) restoreMediaDirectory() error {
	return errors.Join(os.Remove(c.mediaDirectory), os.Rename(c.mediaDirectory+".saved", c.mediaDirectory))
}
