package config

// Push holds the optional credentials of the push channels. Each *_FILE variable names a file, and its field receives
// the file's content. A channel without its key is unavailable.
type Push struct {
	APNsPrivateKey  string `env:"APNS_KEY_FILE,file"`
	APNsKeyID       string `env:"APNS_KEY_ID"`
	APNsTeamID      string `env:"APNS_TEAM_ID"`
	APNsTopic       string `env:"APNS_TOPIC" envDefault:"app.koyoi"`
	APNsUsesSandbox bool   `env:"APNS_SANDBOX"`

	FCMServiceAccountKey string `env:"FCM_SERVICE_ACCOUNT_FILE,file"`
}
