package apptest

import (
	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/api"
)

// GetMailer returns the fake that receives the sign-in codes.
func (s *Server) GetMailer() *fake.Mailer {
	return s.Services.Mailer.(*fake.Mailer)
}

// RequestCode starts an email sign-in and returns the mailed code.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	s.Guest.Post("/auth/start", api.SignInStart{Email: email}).RequireSuccess()
	return s.GetMailer().GetLatestCode(email)
}

// SendCode tries to finish an email sign-in.
func (s *Server) SendCode(email, code string) *Response {
	s.t.Helper()
	return s.Guest.Post("/auth/verify", api.SignInVerification{Email: email, Code: code})
}

// SignIn signs in by email. A new address has no profile yet.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	return s.NewClient(Decode[api.Session](s.SendCode(email, s.RequestCode(email))).Token)
}

// SendProfile tries to finish onboarding with the given handle.
func (c *Client) SendProfile(handle string) *Response {
	c.server.t.Helper()
	return c.Post("/me", api.MeCreation{Handle: handle, DisplayName: "Name of " + handle, AgeConfirmed: true})
}

// SignUp is NewMember through the API, for tests in which the email address matters.
func (s *Server) SignUp(email, handle string) *Member {
	s.t.Helper()
	client := s.SignIn(email)
	profile := Decode[api.Me](client.SendProfile(handle))
	return &Member{Client: client, ID: profile.ID, Handle: profile.Handle, DisplayName: profile.DisplayName}
}
