package realtime_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestServerSelectsTheSubprotocolWithoutTheToken(t *testing.T) {
	socket := apptest.New(t).NewMember("hana").OpenSocket()

	assert.Equal(t, "koyoi", socket.Connection.Subprotocol())
}

func TestHandshakeNeedsAValidTokenAmongItsSubprotocols(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	dialer := websocket.Dialer{Subprotocols: []string{"koyoi", "bearer.invalid"}}

	_, response, err := dialer.DialContext(t.Context(), server.GetSocketURL()+"?token="+hana.Token, nil)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	defer response.Body.Close()
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestRequestWithoutUpgradeIsInvalid(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	header := http.Header{"Sec-Websocket-Protocol": {"koyoi, bearer." + hana.Token}}

	hana.Send(http.MethodGet, "/realtime", header, nil).RequireError(api.ErrorCodeInvalidRequest)
}

func TestInvalidMessageClosesTheSocket(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	messages := []any{
		"not an object",
		apptest.Object{"type": "unknown"},
		apptest.Object{"type": "posts:subscribe", "data": apptest.Object{"post_ids": []string{"not a UUID"}}},
		apptest.Object{"type": "posts:subscribe", "data": apptest.Object{"post_ids": make([]uuid.UUID, 101)}},
	}

	for _, message := range messages {
		socket := hana.OpenSocket()
		require.NoError(t, socket.Connection.WriteJSON(message))
		socket.RequireClosed(websocket.CloseInvalidFramePayloadData)
	}
}

func TestShutdownSendsACloseFrame(t *testing.T) {
	server := apptest.New(t)
	socket := server.NewMember("hana").OpenSocket()

	server.Stop()

	socket.RequireClosed(websocket.CloseGoingAway)
}
