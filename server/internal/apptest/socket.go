package apptest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const (
	socketTimeout    = 30 * time.Second
	socketBufferSize = 1000
)

// SocketMessage is a message from the server.
type SocketMessage struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// Socket is a member's connection to GET /realtime.
type Socket struct {
	Connection *websocket.Conn
	// Messages is closed when the connection ends.
	Messages chan SocketMessage

	member    *Member
	pongs     chan struct{}
	readError error
	t         testing.TB
}

// GetSocketURL returns the address of GET /realtime.
func (s *Server) GetSocketURL() string {
	return "ws" + strings.TrimPrefix(s.URL, "http") + "/realtime"
}

// OpenSocket connects with the member's token.
func (m *Member) OpenSocket() *Socket {
	t := m.server.t
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"koyoi", "bearer." + m.Token}}
	connection, response, err := dialer.DialContext(t.Context(), m.server.GetSocketURL(), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { connection.Close() })

	socket := &Socket{
		Connection: connection, Messages: make(chan SocketMessage, socketBufferSize),
		member: m, pongs: make(chan struct{}, 1), t: t,
	}
	connection.SetPongHandler(func(string) error {
		socket.pongs <- struct{}{}
		return nil
	})
	go socket.readMessages()
	return socket
}

// Subscribe returns once the server has applied the subscription, which it does before it answers the next ping.
func (s *Socket) Subscribe(postIDs ...uuid.UUID) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.WriteJSON(Object{"type": "posts:subscribe", "data": Object{"post_ids": postIDs}}))
	require.NoError(s.t, s.Connection.WriteMessage(websocket.PingMessage, nil))
	_, isOpen := receive(s.t, s.pongs)
	require.True(s.t, isOpen, "socket was closed")
}

// Read waits for the next message.
func (s *Socket) Read() SocketMessage {
	s.t.Helper()
	message, isOpen := receive(s.t, s.Messages)
	require.True(s.t, isOpen, "socket was closed")
	return message
}

// Drain returns the unread messages that earlier requests to this instance caused, so that a test can show an absence.
// It marks their end by having new members follow the socket's member: twice, as the first marker may share a
// delivery batch with earlier messages.
func (s *Socket) Drain() []SocketMessage {
	s.t.Helper()
	var messages []SocketMessage
	for range 2 {
		follower := s.member.server.NewMember(rand.Text()[:20])
		follower.Follow(s.member)
		for message := s.Read(); !bytes.Contains(message.Data, []byte(follower.Handle)); message = s.Read() {
			messages = append(messages, message)
		}
	}
	return messages
}

// RequireClosed requires that the server's next frame closes the socket with the given code.
func (s *Socket) RequireClosed(expectedCode int) {
	s.t.Helper()
	message, isOpen := receive(s.t, s.Messages)
	require.False(s.t, isOpen, "received %s instead of a close frame", message.Type)
	require.True(s.t, websocket.IsCloseError(s.readError, expectedCode), "expected code %d: %v", expectedCode, s.readError)
}

func (s *Socket) readMessages() {
	defer close(s.pongs)
	defer close(s.Messages)
	for {
		var message SocketMessage
		if s.readError = s.Connection.ReadJSON(&message); s.readError != nil {
			return
		}
		s.Messages <- message
	}
}

func receive[T any](t testing.TB, channel <-chan T) (value T, isOpen bool) {
	t.Helper()
	select {
	case value, isOpen = <-channel:
	case <-time.After(socketTimeout):
		require.FailNow(t, "socket received nothing within "+socketTimeout.String())
	}
	return value, isOpen
}
