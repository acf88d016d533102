package main

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gorilla/websocket"
)

const (
	recoveryTimeout = time.Minute
	socketTimeout   = 500 * time.Millisecond
)

// waitUntilRecovered returns once uploads, realtime between the servers and push work through each of them.
func waitUntilRecovered(ctx context.Context, serverURLs [2]string) error {
	ctx, cancel := context.WithTimeout(ctx, recoveryTimeout)
	defer cancel()
	for index, serverURL := range serverURLs {
		recipient, err := signUp(ctx, newStatistics(), serverURL)
		if err != nil {
			return err
		}
		if _, err := recipient.uploadPhoto(ctx); err != nil {
			return err
		}
		if err := waitForSocketMessage(ctx, recipient, serverURLs[1-index]); err != nil {
			return fmt.Errorf("realtime did not recover: %w", err)
		}
		if err := waitForPush(ctx, recipient, serverURLs); err != nil {
			return fmt.Errorf("push did not recover: %w", err)
		}
	}
	return nil
}

// waitForSocketMessage has new members follow recipient through the other server until the socket reports one.
func waitForSocketMessage(ctx context.Context, recipient *client, otherServerURL string) error {
	dialer := websocket.Dialer{Subprotocols: []string{"koyoi", "bearer." + recipient.token}}
	socket, response, err := dialer.DialContext(ctx, strings.Replace(recipient.serverURLs[0], "http", "ws", 1)+"/realtime", nil)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	defer socket.Close()
	readResult := make(chan error, 1)
	go func() {
		_, _, err := socket.ReadMessage()
		readResult <- err
	}()

	for {
		follower, err := signUp(ctx, newStatistics(), otherServerURL)
		if err != nil {
			return err
		}
		if err := follower.send(ctx, http.MethodPut, "/users/"+recipient.userID.String()+"/follow", nil, nil); err != nil {
			return err
		}
		select {
		case err := <-readResult:
			return err
		case <-time.After(socketTimeout):
		}
	}
}

// waitForPush asks both servers in turn, since the worker of either may send it.
func waitForPush(ctx context.Context, recipient *client, serverURLs [2]string) error {
	type recordedPush struct{ Token string }
	reader := &client{serverURLs: serverURLs[:], statistics: newStatistics()}
	for {
		var pushes struct{ Items []recordedPush }
		if err := reader.send(ctx, http.MethodGet, "/dev/pushes", nil, &pushes); err != nil {
			return err
		}
		if slices.Contains(pushes.Items, recordedPush{Token: recipient.userID.String()}) {
			return nil
		}
	}
}
