package realtime

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pipeResponse lets the upgrader hijack one end of a pipe.
type pipeResponse struct {
	http.ResponseWriter
	connection net.Conn
}

func (r pipeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.connection, bufio.NewReadWriter(bufio.NewReader(r.connection), bufio.NewWriter(r.connection)), nil
}

func upgradeAndServe(serverEnd net.Conn, served *client) error {
	request, err := http.ReadRequest(bufio.NewReader(serverEnd))
	if err != nil {
		return err
	}
	connection, err := new(websocket.Upgrader).Upgrade(pipeResponse{connection: serverEnd}, request, nil)
	if err != nil {
		return err
	}
	served.serve(connection, func(*client, []uuid.UUID) {})
	return nil
}

// servePeer serves a client over an unbuffered in-memory pipe, which runs on synctest's clock, and returns both ends.
func servePeer(t *testing.T) (*client, *websocket.Conn) {
	t.Helper()
	serverEnd, peerEnd := net.Pipe()
	served := newClient(uuid.New(), uuid.New())
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, upgradeAndServe(serverEnd, served)) })

	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return peerEnd, nil }}
	peer, response, err := dialer.Dial("ws://localhost/realtime", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() {
		peer.Close()
		serving.Wait()
	})
	return served, peer
}

func TestSlowClientIsDisconnectedAndHoldsNobodyUp(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		slowClient, _ := servePeer(t)
		fastClient, fastPeer := servePeer(t)
		start := time.Now()

		for index := range 2 * sendBufferSize {
			slowClient.send(&serverMessage{Data: index})
			fastClient.send(&serverMessage{Data: index})
			var received struct{ Data int }
			require.NoError(t, fastPeer.ReadJSON(&received))
			require.Equal(t, index, received.Data)
		}

		assert.Zero(t, time.Since(start))
		assert.Equal(t, errSendBufferFull, context.Cause(slowClient.lifetime))
	})
}

func TestPeerThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		served, peer := servePeer(t)
		time.AfterFunc(time.Hour, func() { served.send(&serverMessage{Type: "late"}) })

		var received serverMessage
		require.NoError(t, peer.ReadJSON(&received))

		assert.Equal(t, "late", received.Type)
	})
}

func TestPeerThatIgnoresPingsIsDisconnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, peer := servePeer(t)
		peer.SetPingHandler(func(string) error { return nil })
		start := time.Now()

		_, _, err := peer.ReadMessage()

		require.Error(t, err)
		assert.Equal(t, pongTimeout, time.Since(start))
	})
}
