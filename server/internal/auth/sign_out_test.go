package auth_test

import (
	"testing"

	"github.com/gorilla/websocket"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := apptest.New(t)
	phone := server.NewMember("hana")
	tablet := server.NewSession(phone)

	phone.Post("/auth/sign-out", nil).RequireSuccess()

	phone.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireSuccess()
}

func TestSignOutClosesTheSocket(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	socket := hana.OpenSocket()

	hana.Post("/auth/sign-out", nil).RequireSuccess()

	socket.RequireClosed(websocket.ClosePolicyViolation)
}

func TestSignOutWorksBeforeOnboarding(t *testing.T) {
	apptest.New(t).SignIn(email).Post("/auth/sign-out", nil).RequireSuccess()
}
