package config

// Store holds the optional credentials of the app stores. A store without them reports that it is unavailable.
type Store struct {
	AppStore  AppStore  `envPrefix:"APP_STORE_"`
	PlayStore PlayStore `envPrefix:"PLAY_"`
}

// AppStore holds an In-App Purchase key and the certificate that transactions must chain to.
type AppStore struct {
	BundleID        string `env:"BUNDLE_ID" envDefault:"app.koyoi"`
	IssuerID        string `env:"ISSUER_ID"`
	KeyID           string `env:"KEY_ID"`
	PrivateKey      string `env:"PRIVATE_KEY_FILE,file"`
	RootCertificate string `env:"ROOT_CERTIFICATE_FILE,file"`
}

// IsConfigured reports whether any App Store credential is set.
func (s AppStore) IsConfigured() bool {
	return s.IssuerID != "" || s.KeyID != "" || s.PrivateKey != "" || s.RootCertificate != ""
}

// PlayStore holds the JSON key of a service account that may manage the app's subscriptions.
type PlayStore struct {
	PackageName    string `env:"PACKAGE_NAME" envDefault:"app.koyoi"`
	ServiceAccount string `env:"SERVICE_ACCOUNT_FILE,file"`
}

// IsConfigured reports whether the Google Play credential is set.
func (s PlayStore) IsConfigured() bool {
	return s.ServiceAccount != ""
}
