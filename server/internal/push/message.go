// Package push registers device tokens and sends notifications to them through APNs and FCM.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// baseRetryDelay is the wait after a first failed attempt. It doubles with each further attempt.
const baseRetryDelay = time.Minute

// Sender delivers messages through one platform's channel.
type Sender interface {
	// Send returns nil once the platform has accepted the message. A *RefusalError is the platform's answer; any other
	// error is a transport failure.
	Send(ctx context.Context, message Message) error
}

// Message is one push to one device.
type Message struct {
	Token string
	// CollapseID makes a device show a message once when it arrives twice.
	CollapseID string
	Title      string
	Body       string
	Data       Data
}

// Data tells the app what a tap opens.
type Data struct {
	Type     api.NotificationType `json:"type"`
	TargetID uuid.UUID            `json:"target_id"`
}

// RefusalError is a platform's refusal of a message.
type RefusalError struct {
	StatusCode int
	Reason     string
	// RetryDelay is the minimum wait before another attempt. It is zero when the refusal is final.
	RetryDelay time.Duration
	// UnregisteredAt is when the token stopped being valid. It is zero unless the token is unregistered.
	UnregisteredAt time.Time
}

func (e *RefusalError) Error() string {
	return fmt.Sprintf("push refused with status %d and reason %q", e.StatusCode, e.Reason)
}

// postJSON sends payload to address. Its errors omit the address, which may contain a device token.
func postJSON(ctx context.Context, client *http.Client, address string, header http.Header, payload any) (*http.Response, error) {
	body, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode push payload: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, address, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build push request: %w", stripURL(err))
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	response, err := client.Do(request)
	if err != nil {
		return nil, fmt.Errorf("send push request: %w", stripURL(err))
	}
	return response, nil
}

func stripURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
