package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second

	sendBufferSize     = 256
	maxMessageBytes    = 8 << 10
	maxSubscribedPosts = 100
)

// The close frames that the server sends.
var (
	errShuttingDown   = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server is shutting down"}
	errSessionRevoked = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "session is revoked"}
	errSendBufferFull = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "send buffer is full"}
	errInvalidMessage = &websocket.CloseError{
		Code: websocket.CloseInvalidFramePayloadData,
		Text: "expected posts:subscribe with at most 100 UUIDs in data.post_ids",
	}
)

type serverMessage struct {
	Type string `json:"type"`
	Data any    `json:"data"`
}

type clientMessage struct {
	Type string `json:"type"`
	Data struct {
		PostIDs []uuid.UUID `json:"post_ids"`
	} `json:"data"`
}

// client is one socket.
type client struct {
	userID     uuid.UUID
	sessionID  uuid.UUID
	sendBuffer chan *serverMessage

	// disconnect ends lifetime. A *websocket.CloseError cause becomes the close frame.
	lifetime   context.Context
	disconnect context.CancelCauseFunc
}

func newClient(userID, sessionID uuid.UUID) *client {
	lifetime, disconnect := context.WithCancelCause(context.Background())
	return &client{
		userID:     userID,
		sessionID:  sessionID,
		sendBuffer: make(chan *serverMessage, sendBufferSize),
		lifetime:   lifetime,
		disconnect: disconnect,
	}
}

// send never blocks: a client that has fallen a whole buffer behind is disconnected.
func (c *client) send(message *serverMessage) {
	if c.lifetime.Err() != nil {
		return // A revoked client stays registered until its connection has closed.
	}
	select {
	case c.sendBuffer <- message:
	default:
		c.disconnect(errSendBufferFull)
	}
}

// serve exchanges messages until either side disconnects, and returns once the connection is closed.
func (c *client) serve(connection *websocket.Conn, subscribe func(*client, []uuid.UUID)) {
	closed := make(chan struct{})
	context.AfterFunc(c.lifetime, func() {
		c.closeConnection(connection)
		close(closed)
	})
	go func() { c.disconnect(c.writeMessages(connection)) }()
	c.disconnect(c.readMessages(connection, subscribe))
	<-closed
}

func (c *client) readMessages(connection *websocket.Conn, subscribe func(*client, []uuid.UUID)) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	if err := extendDeadline(""); err != nil {
		return err
	}
	for {
		_, payload, err := connection.ReadMessage()
		if err != nil {
			// The library has already answered a close frame, so none is passed on.
			return nil //nolint:nilerr // Any read error is an ordinary end of the connection.
		}
		var message clientMessage
		err = json.Unmarshal(payload, &message)
		if err != nil || message.Type != "posts:subscribe" || len(message.Data.PostIDs) > maxSubscribedPosts {
			return errInvalidMessage
		}
		subscribe(c, message.Data.PostIDs)
	}
}

func (c *client) writeMessages(connection *websocket.Conn) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-c.lifetime.Done():
			return nil
		case <-pingTicker.C:
			if err := connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
				return err
			}
		case message := <-c.sendBuffer:
			if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
				return err
			}
			if err := connection.WriteJSON(message); err != nil {
				return err
			}
		}
	}
}

// closeConnection ignores errors, because the peer may already be gone.
func (c *client) closeConnection(connection *websocket.Conn) {
	if cause, ok := errors.AsType[*websocket.CloseError](context.Cause(c.lifetime)); ok {
		frame := websocket.FormatCloseMessage(cause.Code, cause.Text)
		_ = connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout))
	}
	_ = connection.Close()
}
