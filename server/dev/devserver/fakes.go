package main

import (
	"os"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/app"
)

// fakes stand in for the outside systems.
type fakes struct {
	mailer *fake.Mailer
	push   *fake.Push
}

func newFakes() fakes {
	return fakes{mailer: fake.NewMailer(os.Stdout), push: &fake.Push{}}
}

func (f fakes) buildServices() app.Services {
	var services app.Services
	services.Mailer = f.mailer
	services.PushSenders = f.push.Senders()
	return services
}
