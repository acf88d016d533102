package text

import "github.com/clipperhouse/uax29/v2/graphemes"

// Truncate returns the first maxLength characters of value.
func Truncate(value string, maxLength int) string {
	clusters := graphemes.FromString(value)
	for count := 0; clusters.Next(); count++ {
		if count == maxLength {
			return value[:clusters.Start()]
		}
	}
	return value
}
