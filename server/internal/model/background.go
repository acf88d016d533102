package model

// Background is a panel that a post's text is drawn on.
type Background struct {
	ID        string
	Name      string
	AssetURL  *string
	IsPremium bool
	SortOrder int
}
