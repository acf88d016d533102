package apptest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/text"
)

// Member is a signed-in user with a profile.
type Member struct {
	*Client
	ID          uuid.UUID
	Handle      string
	DisplayName string
}

// NewMember creates a member whose display name is "Name of <handle>", and signs them in.
func (s *Server) NewMember(handle string) *Member {
	s.t.Helper()
	return s.createMember(handle, api.RoleMember)
}

// NewModerator is NewMember with the moderator role.
func (s *Server) NewModerator(handle string) *Member {
	s.t.Helper()
	return s.createMember(handle, api.RoleModerator)
}

// NewSession signs member in on this instance, as a second device would.
func (s *Server) NewSession(member *Member) *Member {
	s.t.Helper()
	var user model.User
	require.NoError(s.t, s.DB.Take(&user, "id = ?", member.ID).Error)
	return s.signIn(user)
}

func (s *Server) createMember(handle string, role api.Role) *Member {
	s.t.Helper()
	displayName := "Name of " + handle
	user := model.User{Handle: &handle, DisplayName: displayName, NormalizedDisplayName: text.Fold(displayName), Role: role}
	require.NoError(s.t, s.DB.Create(&user).Error)
	return s.signIn(user)
}

func (s *Server) signIn(user model.User) *Member {
	s.t.Helper()
	token, err := s.App.Sessions.Create(s.t.Context(), user)
	require.NoError(s.t, err)
	return &Member{Client: s.NewClient(token), ID: user.ID, Handle: *user.Handle, DisplayName: user.DisplayName}
}
