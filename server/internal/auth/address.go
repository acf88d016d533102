package auth

import (
	"regexp"
	"strings"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/text"
)

const maxAddressLength = 254

// Display names, comments, quoting, source routes (% and !) and a trailing dot are other spellings of one mailbox. Each
// would get its own hash, and so evade bans and rate limits.
var bareAddressPattern = func() *regexp.Regexp {
	const atom, label = `[a-z0-9#$&'*+/=?^_{|}~-]+`, `[a-z0-9]([a-z0-9-]*[a-z0-9])?`
	return regexp.MustCompile(`^` + atom + `(\.` + atom + `)*@(` + label + `\.)+` + label + `$`)
}()

func parseAddress(value string) (string, error) {
	address := strings.ToLower(text.Normalize(value))
	if len(address) > maxAddressLength || !bareAddressPattern.MatchString(address) {
		return "", apperror.Invalid("email", "must be a bare address such as name@example.com")
	}
	return address, nil
}
