package text

import (
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// Normalize applies NFKC and trims outer whitespace, so that a handle, address or code can be typed in full width.
func Normalize(value string) string {
	return strings.TrimFunc(norm.NFKC.String(value), isWhitespace)
}

// Fold returns the form that search compares: it ignores width, case and the difference between katakana and hiragana.
func Fold(value string) string {
	folded := strings.Map(convertToHiragana, cases.Fold().String(norm.NFKC.String(value)))
	return norm.NFKC.String(folded) // Case folding can leave a letter decomposed.
}

func convertToHiragana(r rune) rune {
	if (r >= 'ァ' && r <= 'ヶ') || r == 'ヽ' || r == 'ヾ' {
		return r - ('ァ' - 'ぁ')
	}
	return r
}
