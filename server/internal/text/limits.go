// Package text cleans, measures and normalizes what members type.
package text

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/clipperhouse/uax29/v2/graphemes"

	"koyoi.app/server/internal/apperror"
)

// A grapheme cluster can hold any number of combining marks, so the length in bytes needs a limit of its own.
const maxBytesPerCharacter = 32

// Parse returns the cleaned value, or an invalid_request error for field unless it has minLength to maxLength
// characters.
func Parse(field, value string, minLength, maxLength int) (string, error) {
	value = Clean(value)
	if maxBytes := maxLength * maxBytesPerCharacter; len(value) > maxBytes {
		return "", apperror.Invalid(field, fmt.Sprintf("must not exceed %d bytes", maxBytes))
	}
	if length := CountCharacters(value); length < minLength || length > maxLength {
		return "", apperror.Invalid(field, fmt.Sprintf("must have %d to %d characters, not %d", minLength, maxLength, length))
	}
	return value, nil
}

// Clean trims outer whitespace and converts CRLF to LF.
func Clean(value string) string {
	return strings.ReplaceAll(strings.TrimFunc(value, isWhitespace), "\r\n", "\n")
}

// CountCharacters returns the number of grapheme clusters.
func CountCharacters(value string) int {
	count := 0
	for clusters := graphemes.FromString(value); clusters.Next(); {
		count++
	}
	return count
}

// isWhitespace matches JavaScript's String.prototype.trim, so that the app and the server count alike.
func isWhitespace(r rune) bool {
	const nextLine, byteOrderMark = '\u0085', '\uFEFF'
	return r == byteOrderMark || (unicode.IsSpace(r) && r != nextLine)
}
