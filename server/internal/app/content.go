package app

type contentHandlers struct{}

func (a *App) wireContent() (contentHandlers, error) {
	return contentHandlers{}, nil
}
