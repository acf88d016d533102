// Package searchindex maintains the n-gram index over post bodies. PostgreSQL's own full-text search splits on spaces,
// which Japanese does not have.
package searchindex

import (
	"hash/crc32"
	"slices"
	"strings"
	"unicode"
)

// TokenizeBody returns the sorted tokens of every n-gram in the words of a folded body.
func TokenizeBody(foldedBody string) []int32 {
	var tokens []int32
	for word := range strings.FieldsSeq(foldedBody) {
		runes := []rune(word)
		for start := range runes {
			for length := range getMaxGramLength(runes[start:]) {
				tokens = append(tokens, hashGram(runes[start:start+length+1]))
			}
		}
	}
	slices.Sort(tokens)
	return slices.Compact(tokens)
}

// TokenizeTerms returns tokens that every body containing all folded terms has. It omits an n-gram that lies inside a
// longer one, since that would cost an index lookup and exclude no post.
func TokenizeTerms(terms []string) []int32 {
	var tokens []int32
	for _, term := range terms {
		runes := []rune(term)
		coveredEnd := 0
		for start := range runes {
			if end := start + getMaxGramLength(runes[start:]); end > coveredEnd {
				tokens = append(tokens, hashGram(runes[start:end]))
				coveredEnd = end
			}
		}
	}
	slices.Sort(tokens)
	return slices.Compact(tokens)
}

// getMaxGramLength allows trigrams in ASCII text, where nearly every bigram is common.
func getMaxGramLength(runes []rune) int {
	if len(runes) >= 3 && slices.Max(runes[:3]) <= unicode.MaxASCII {
		return 3
	}
	return min(len(runes), 2)
}

// hashGram may collide, because a search checks each candidate's text.
func hashGram(gram []rune) int32 {
	return int32(crc32.ChecksumIEEE([]byte(string(gram))) >> 1)
}
