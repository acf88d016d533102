package realtime

import (
	"net/http"
	"strings"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/session"
)

const (
	subprotocol       = "koyoi"
	tokenPrefix       = "bearer."
	socketBufferBytes = 1024
)

// Handler upgrades GET /realtime to a socket of the hub.
type Handler struct {
	hub      *Hub
	sessions *session.Manager
	upgrader websocket.Upgrader
}

// NewHandler returns a Handler.
func NewHandler(hub *Hub, sessions *session.Manager) *Handler {
	return &Handler{hub: hub, sessions: sessions, upgrader: websocket.Upgrader{
		Subprotocols:     []string{subprotocol},
		HandshakeTimeout: writeTimeout,
		ReadBufferSize:   socketBufferBytes,
		WriteBufferSize:  socketBufferBytes,
		WriteBufferPool:  &sync.Pool{},
		// The token is never sent implicitly, as a cookie would be, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		// Echo's error handler writes the response instead.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}}
}

// Connect authenticates the handshake and returns once the socket is open.
func (h *Handler) Connect(c *echo.Context) error {
	caller, err := h.sessions.Authorize(c.Request().Context(), getToken(c.Request()), session.AccessMember)
	if err != nil {
		return err
	}

	// Registering first means that the client misses nothing that happens after its handshake.
	clients, socketClient := h.hub.clients, newClient(caller.UserID, caller.SessionID)
	if !clients.add(socketClient) {
		return apperror.Unavailable("realtime", nil)
	}
	connection, err := h.upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		clients.remove(socketClient)
		return apperror.Invalid("Upgrade", "header and its companions must form a WebSocket handshake")
	}
	go func() {
		defer clients.remove(socketClient)
		socketClient.serve(connection, clients.subscribe)
	}()
	return nil
}

// getToken reads the token from the subprotocols, the one handshake header that browsers and phones can both set.
func getToken(request *http.Request) string {
	for _, offered := range websocket.Subprotocols(request) {
		if token, ok := strings.CutPrefix(offered, tokenPrefix); ok {
			return token
		}
	}
	return ""
}
