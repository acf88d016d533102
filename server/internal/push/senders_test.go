package push_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/push"
)

func TestOnlyConfiguredPlatformsGetASender(t *testing.T) {
	cfg, _ := newAPNsConfig(t)

	senders, err := push.NewSenders(cfg)

	require.NoError(t, err)
	assert.Equal(t, []api.Platform{api.PlatformIos}, slices.Collect(maps.Keys(senders)))
}

func TestInvalidCredentialsNameTheirVariable(t *testing.T) {
	configByVariable := map[string]config.Push{
		"APNS_TEAM_ID":             {APNsKeyID: "KEY"},
		"APNS_KEY_FILE":            {APNsKeyID: "KEY", APNsTeamID: "TEAM", APNsPrivateKey: "not PEM"},
		"FCM_SERVICE_ACCOUNT_FILE": {FCMServiceAccountKey: "{}"},
	}
	for variable, cfg := range configByVariable {
		_, err := push.NewSenders(cfg)

		assert.ErrorContains(t, err, variable)
	}
}
