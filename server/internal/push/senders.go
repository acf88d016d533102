package push

import (
	"errors"
	"net/http"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/config"
)

const (
	apnsProductionURL = "https://api.push.apple.com"
	apnsSandboxURL    = "https://api.sandbox.push.apple.com"
	fcmURL            = "https://fcm.googleapis.com"
)

// Senders holds the sender of each configured platform.
type Senders map[api.Platform]Sender

// NewSenders returns the senders that cfg has credentials for.
func NewSenders(cfg config.Push) (senders Senders, err error) {
	senders = Senders{}
	if cfg.APNsPrivateKey != "" || cfg.APNsKeyID != "" || cfg.APNsTeamID != "" {
		if cfg.APNsPrivateKey == "" || cfg.APNsKeyID == "" || cfg.APNsTeamID == "" {
			return nil, errors.New("APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID must be set together")
		}
		baseURL := apnsProductionURL
		if cfg.APNsUsesSandbox {
			baseURL = apnsSandboxURL
		}
		if senders[api.PlatformIos], err = NewAPNs(http.DefaultClient, baseURL, cfg); err != nil {
			return nil, err
		}
	}
	if cfg.FCMServiceAccountKey != "" {
		if senders[api.PlatformAndroid], err = NewFCM(fcmURL, cfg); err != nil {
			return nil, err
		}
	}
	return senders, nil
}
