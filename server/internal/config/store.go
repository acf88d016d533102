package config

// Store holds the optional credentials of the app stores.
type Store struct{}
