package config

// Push holds the optional credentials of the push channels.
type Push struct{}
