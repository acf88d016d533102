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

func TestReadinessIsDegradedWithoutRedis(t *testing.T) {
	server := apptest.New(t, apptest.WithRedisOutage(t))

	health := apptest.Decode[api.Health](server.Guest.Get("/readyz"))

	assert.Equal(t, api.HealthStatusDegraded, health.Status)
}

func TestOnlyReadinessFailsWithoutTheDatabase(t *testing.T) {
	server := apptest.New(t)

	server.DisconnectDatabase()

	server.Guest.Get("/readyz").RequireError(api.ErrorCodeServiceUnavailable)
	server.Guest.Get("/healthz").RequireSuccess()
}
