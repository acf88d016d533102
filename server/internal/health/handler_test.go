package health_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestReadinessIsOKWithBothDependencies(t *testing.T) {
	server := apptest.New(t)

	health := apptest.Decode[api.Health](server.Guest.Get("/readyz"))

	assert.Equal(t, api.HealthStatusOk, health.Status)
}
