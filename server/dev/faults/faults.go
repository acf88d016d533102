package main

import (
	"context"
	"fmt"
	"strings"
	"time"
)

const (
	warmUpDuration = 2 * time.Second
	outageDuration = 4 * time.Second
)

type fault struct {
	name   string
	inject func() error
	// repair brings the broken part back. It does nothing to the parts that depend on it.
	repair func() error
	// expectedFailure is the only failure that requests may meet. It is empty when all of them must succeed.
	expectedFailure string
}

type faultResult struct {
	*statistics
	recoveryTime time.Duration
}

func listFaults(c *cluster) []fault {
	return []fault{
		{
			name:            "Kill one instance",
			inject:          func() error { c.servers[0].Kill(); return nil },
			repair:          c.servers[0].Start,
			expectedFailure: connectionFailure,
		},
		{
			name:            "Restart PostgreSQL",
			inject:          func() error { c.postgres.Stop(); return nil },
			repair:          c.postgres.Start,
			expectedFailure: "503 service_unavailable: database is unavailable",
		},
		{
			name:   "Kill and restart Redis",
			inject: func() error { c.redis.Kill(); return nil },
			repair: c.redis.Start,
		},
		{
			name:   "Freeze Redis",
			inject: func() error { return c.freezeRedis(outageDuration) },
			repair: func() error { return nil },
		},
		{
			name:            "Make the media directory unwritable",
			inject:          c.blockMediaDirectory,
			repair:          c.restoreMediaDirectory,
			expectedFailure: "503 service_unavailable: media storage is unavailable",
		},
	}
}

// runFault keeps the load running from before the fault until service has recovered.
func runFault(ctx context.Context, fault fault, load *load) (result faultResult, err error) {
	result.statistics, err = load.runDuring(ctx, func() error {
		time.Sleep(warmUpDuration)
		if err := fault.inject(); err != nil {
			return fmt.Errorf("inject: %w", err)
		}
		time.Sleep(outageDuration)
		if err := fault.repair(); err != nil {
			return fmt.Errorf("repair: %w", err)
		}
		repairedAt := time.Now()
		err := waitUntilRecovered(ctx, load.serverURLs)
		result.recoveryTime = time.Since(repairedAt)
		return err
	})
	if err != nil {
		return result, err
	}
	if actual := strings.Join(result.listFailures(), "; "); actual != fault.expectedFailure {
		return result, fmt.Errorf("expected the failures %q, got %q", fault.expectedFailure, actual)
	}
	return result, nil
}
