package fake

import (
	"context"
	"net/http"
	"slices"
	"sync"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/push"
)

// Push records messages instead of sending them. The zero value is ready to use.
type Push struct {
	mutex    sync.Mutex
	messages []push.Message
}

// Senders returns this fake as the sender of both platforms.
func (p *Push) Senders() push.Senders {
	return push.Senders{api.PlatformIos: p, api.PlatformAndroid: p}
}

// Send implements push.Sender.
func (p *Push) Send(_ context.Context, message push.Message) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.messages = append(p.messages, message)
	return nil
}

// Messages returns the recorded messages, oldest first.
func (p *Push) Messages() []push.Message {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.messages)
}

// ListPushes serves GET /dev/pushes.
func (p *Push) ListPushes(c *echo.Context) error {
	type item struct {
		Token string    `json:"token"`
		Title string    `json:"title"`
		Body  string    `json:"body"`
		Data  push.Data `json:"data"`
	}
	items := []item{}
	for _, message := range p.Messages() {
		items = append(items, item{Token: message.Token, Title: message.Title, Body: message.Body, Data: message.Data})
	}
	return c.JSON(http.StatusOK, map[string][]item{"items": items})
}
