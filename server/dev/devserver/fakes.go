package main

import (
	"context"
	"os"

	"gorm.io/gorm"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/billing"
)

// fakes stand in for the outside systems.
type fakes struct {
	mailer *fake.Mailer
	push   *fake.Push
	store  *fake.Store
}

func newFakes(ctx context.Context, db *gorm.DB) (fakes, error) {
	store, err := fake.NewStore(ctx, db)
	return fakes{mailer: fake.NewMailer(os.Stdout), push: &fake.Push{}, store: store}, err
}

func (f fakes) buildServices() app.Services {
	var services app.Services
	services.Mailer = f.mailer
	services.IsRedirectAllowed = isRedirectAllowed
	services.PushSenders = f.push.Senders()
	services.Stores = billing.Stores{api.PlatformIos: f.store, api.PlatformAndroid: f.store}
	return services
}
