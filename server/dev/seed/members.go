package seed

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/moderation"
)

func (s *seeder) createAccounts(ctx context.Context) error {
	for _, member := range s.Members {
		token, err := s.SignIn(ctx, cmp.Or(member.Email, member.Handle+"@example.com"))
		if err != nil {
			return err
		}
		s.accountByHandle[member.Handle] = account{token: token}

		var me api.Me
		profile := api.MeCreation{Handle: member.Handle, DisplayName: member.Name, AgeConfirmed: true}
		if member.Interests != nil {
			profile.Interests = &member.Interests
		}
		if err := s.call(ctx, member.Handle, http.MethodPost, "/me", profile, &me); err != nil {
			return err
		}
		s.accountByHandle[member.Handle] = account{id: me.ID, token: token}

		if member.IsModerator {
			s.moderatorHandle = member.Handle
			if err := moderation.GrantModerator(ctx, s.DB, member.Handle); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) completeProfile(ctx context.Context, member member) error {
	avatarURL, err := s.uploadScene(ctx, member.Handle, api.MediaPurposeAvatar, member.Avatar)
	if err != nil {
		return err
	}
	changes := object{"bio": member.Bio, "avatar_url": avatarURL, "show_handle_on_share": member.ShowsHandle}
	if err := s.call(ctx, member.Handle, http.MethodPatch, "/me", changes, nil); err != nil {
		return err
	}
	if err := s.createRelationships(ctx, member.Handle, "follow", member.Follows); err != nil {
		return err
	}
	if err := s.createRelationships(ctx, member.Handle, "mute", member.Mutes); err != nil {
		return err
	}
	if err := s.createReports(ctx, api.TargetTypeUser, s.accountByHandle[member.Handle].id, member.Reports); err != nil {
		return err
	}
	if member.IsPremium {
		return s.buyPremium(ctx, member.Handle)
	}
	return nil
}

func (s *seeder) createRelationships(ctx context.Context, handle, relationship string, otherHandles []string) error {
	for _, otherHandle := range otherHandles {
		path := fmt.Sprintf("/users/%s/%s", s.accountByHandle[otherHandle].id, relationship)
		if err := s.call(ctx, handle, http.MethodPut, path, nil, nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) buyPremium(ctx context.Context, handle string) error {
	submission := api.PurchaseSubmission{Platform: api.PlatformIos}
	order := object{"store_account": handle, "product_id": billing.ProductTwelveMonths}
	if err := s.call(ctx, handle, http.MethodPost, "/dev/store/purchases", order, &submission); err != nil {
		return err
	}
	return s.call(ctx, handle, http.MethodPost, "/purchases", submission, nil)
}
