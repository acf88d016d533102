// Package health answers liveness and readiness probes.
package health

import (
	"context"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

// Handler implements the operations tagged "operations".
type Handler struct {
	DB    *gorm.DB
	Redis *redis.Client
}

// GetHealth reports that the process is running.
func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}

// GetReadiness fails only without PostgreSQL, because members can read and post without Redis.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable("database", err)
	}
	status := api.HealthStatusOk
	if h.Redis.Ping(ctx).Err() != nil {
		status = api.HealthStatusDegraded
	}
	return api.GetReadiness200JSONResponse{Status: status}, nil
}
