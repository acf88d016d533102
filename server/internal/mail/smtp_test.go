package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/mail"
)

const refusedAddress = "refused@example.com"

// inbox is an smtp.Session that accepts mail for every address but refusedAddress.
type inbox struct{ messages chan string }

func (inbox) Reset()                               {}
func (inbox) Logout() error                        { return nil }
func (inbox) Mail(string, *smtp.MailOptions) error { return nil }

func (inbox) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == refusedAddress {
		return &smtp.SMTPError{Code: 550, Message: address + " does not exist"}
	}
	return nil
}

func (i inbox) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	i.messages <- string(data)
	return err
}

// connectMailer starts an SMTP server without TLS and returns a mailer for it.
func connectMailer(t *testing.T, security string) (*mail.SMTPMailer, chan string) {
	t.Helper()
	session := inbox{messages: make(chan string, 1)}
	listener := apptest.Listen(t)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	mailer, err := mail.NewSMTPMailer(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "Koyoi <signin@example.com>",
	})
	require.NoError(t, err)
	return mailer, session.messages
}

func decodeMessage(t *testing.T, data string) mail.Message {
	t.Helper()
	parsed, err := netmail.ReadMessage(strings.NewReader(data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	return mail.Message{To: strings.Trim(parsed.Header.Get("To"), "<>"), Subject: subject, Body: strings.TrimSpace(string(body))}
}

func TestMessageArrivesIntactInBothLanguages(t *testing.T) {
	mailer, messages := connectMailer(t, "none")
	for _, message := range []mail.Message{
		{To: "hana@example.com", Subject: "Your verification code", Body: "Enter this code: 042719"},
		{To: "hana+koyoi@example.com", Subject: "確認コードのお知らせ", Body: "次の確認コードを入力してください。042719"},
	} {
		require.NoError(t, mailer.Send(t.Context(), message))

		assert.Equal(t, message, decodeMessage(t, <-messages))
	}
}

func TestRefusalDoesNotQuoteTheRecipient(t *testing.T) {
	mailer, _ := connectMailer(t, "none")

	err := mailer.Send(t.Context(), mail.Message{To: refusedAddress, Subject: "Subject", Body: "Body"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), refusedAddress)
}

func TestNothingIsSentInPlainTextWhenTLSIsRequired(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		mailer, messages := connectMailer(t, security)

		err := mailer.Send(t.Context(), mail.Message{To: "hana@example.com", Subject: "Subject", Body: "Body"})

		require.ErrorAs(t, err, new(*apperror.Error))
		assert.Empty(t, messages)
	}
}

func TestUnknownSecurityModeIsRefused(t *testing.T) {
	_, err := mail.NewSMTPMailer(config.SMTP{Host: "localhost", Port: 587, Security: "ssl", From: "signin@example.com"})

	assert.ErrorContains(t, err, "SMTP_SECURITY")
}
