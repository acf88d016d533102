// Package mail sends plain-text email through SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/config"
)

// go-mail ignores the context's deadline once it has connected.
const sendTimeout = 15 * time.Second

var optionBySecurity = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Message is an email to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer delivers messages.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPMailer is the production Mailer. Each message uses a connection of its own.
type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer checks settings without connecting.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	security, ok := optionBySecurity[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", settings.Security)
	}
	options := []gomail.Option{security, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP: %w", err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// Send returns once the SMTP server has accepted message.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.FromMailAddress(m.from)
	if err := email.To(message.To); err != nil {
		return apperror.Invalid("email", "is not a deliverable address")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := m.client.DialAndSendWithContext(ctx, email)
	if err == nil {
		return nil
	}
	// A SendError's text holds the recipient, so only its reason and code are kept.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return apperror.Unavailable(fmt.Sprintf("SMTP server (%s, code %d)", sendError.Reason, sendError.ErrorCode()), nil)
	}
	return apperror.Unavailable("SMTP server", err)
}
