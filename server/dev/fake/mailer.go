package fake

import (
	"context"
	"fmt"
	"io"
	"regexp"
	"strings"
	"sync"

	"koyoi.app/server/internal/mail"
	"koyoi.app/server/internal/text"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailer keeps the latest message to each address instead of sending it.
type Mailer struct {
	output           io.Writer
	mutex            sync.Mutex
	messageByAddress map[string]mail.Message
}

// NewMailer returns a Mailer that prints each sign-in code to output.
func NewMailer(output io.Writer) *Mailer {
	return &Mailer{output: output, messageByAddress: map[string]mail.Message{}}
}

// Send records message.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messageByAddress[message.To] = message
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", message.To, codePattern.FindString(message.Body))
	return err
}

// GetLatestMessage returns the latest message to address, or the zero value.
func (m *Mailer) GetLatestMessage(address string) mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.messageByAddress[strings.ToLower(text.Normalize(address))]
}

// GetLatestCode returns the sign-in code in the latest message to address, or "".
func (m *Mailer) GetLatestCode(address string) string {
	return codePattern.FindString(m.GetLatestMessage(address).Body)
}
