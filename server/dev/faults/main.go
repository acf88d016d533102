// Command faults runs two servers with a private PostgreSQL and Redis, breaks each part under load, and checks that
// errors are clear, service recovers and no acknowledged write is lost or repeated. It needs pg_config and redis-server.
package main

import (
	"context"
	"fmt"
	"log"
	"os"
	"os/signal"
	"syscall"
	"time"
)

const runTimeout = 10 * time.Minute

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		log.Fatal(err)
	}
}

func run(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	directory, err := os.MkdirTemp("", "koyoi-faults-")
	if err != nil {
		return err
	}
	if err := runFaults(ctx, directory); err != nil {
		return fmt.Errorf("%w\nThe logs are in %s", err, directory)
	}
	return os.RemoveAll(directory)
}

func runFaults(ctx context.Context, directory string) error {
	cluster := &cluster{}
	defer cluster.stop()
	if err := cluster.start(directory); err != nil {
		return err
	}
	load, err := newLoad(ctx, cluster.getServerURLs())
	if err != nil {
		return fmt.Errorf("prepare the load: %w", err)
	}

	fmt.Println("| Fault | Requests | Failures | Slowest request ms | Recovery s |\n| --- | ---: | --- | ---: | ---: |")
	for _, fault := range listFaults(cluster) {
		result, err := runFault(ctx, fault, load)
		if err != nil {
			return fmt.Errorf("%s: %w", fault.name, err)
		}
		fmt.Printf("| %s | %d | %s | %d | %.1f |\n", fault.name, result.requestCount, result.describeFailures(),
			result.maxDuration.Milliseconds(), result.recoveryTime.Seconds())
	}

	if err := verifyData(ctx, cluster, &load.ledger); err != nil {
		return err
	}
	fmt.Printf("\nAll %d acknowledged writes are present exactly once, and every count matches its rows.\n", len(load.ledger.writes))
	return nil
}
