package text_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"
	"pgregory.net/rapid"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/text"
)

func TestCharacterIsAGraphemeCluster(t *testing.T) {
	for value, expected := range map[string]int{"": 0, "デート": 3, "❤️‍🔥": 1, "🇯🇵": 1, "नमस्ते": 3, "か\u3099": 1} {
		assert.Equal(t, expected, text.CountCharacters(value), value)
	}
}

func TestParseCleansBeforeCounting(t *testing.T) {
	value, err := text.Parse("body", "\uFEFF　a\r\nb \n", 1, 3)

	require.NoError(t, err)
	assert.Equal(t, "a\nb", value)
}

func TestParseKeepsTheRestAsTyped(t *testing.T) {
	const typed = "ﾃﾞｰﾄ  ＡＢＣ\n\n<b>'%_"

	value, err := text.Parse("body", typed, 1, 100)

	require.NoError(t, err)
	assert.Equal(t, typed, value)
}

func TestParseRefusesALengthOutsideTheRange(t *testing.T) {
	for _, value := range []string{" \n", "abcd"} {
		_, err := text.Parse("body", value, 1, 3)

		assert.ErrorContains(t, err, "body must have 1 to 3 characters")
	}
}

func TestParseCapsTheBytesOfOneCluster(t *testing.T) {
	_, err := text.Parse("body", "a"+strings.Repeat("\u0301", 48), 1, 3)

	assert.ErrorContains(t, err, "body must not exceed 96 bytes")
}

func TestFoldIgnoresWidthCaseAndKana(t *testing.T) {
	for value, expected := range map[string]string{"デート": "でーと", "ﾃﾞｰﾄ": "でーと", "ＤａＴｅ": "date", "ヴァ": "ゔぁ", "告白%_": "告白%_"} {
		assert.Equal(t, expected, text.Fold(value))
	}
}

func TestFoldIsIdempotent(t *testing.T) {
	alphabet := rapid.RuneFrom([]rune("ﾞﾟ\u3099\u0301ー 　"), unicode.Latin, unicode.Greek, unicode.Hiragana, unicode.Katakana)
	apptest.CheckProperty(t, func(t *rapid.T) {
		folded := text.Fold(rapid.StringOf(alphabet).Draw(t, "value"))

		assert.Equal(t, folded, text.Fold(folded))
	})
}

func TestNormalizeUndoesFullWidthTyping(t *testing.T) {
	apptest.CheckProperty(t, func(t *rapid.T) {
		value := rapid.StringMatching(`[!-~]*`).Draw(t, "value")

		assert.Equal(t, value, text.Normalize("　"+width.Widen.String(value)+"\r\n"))
	})
}
