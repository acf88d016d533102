package push

import "koyoi.app/server/internal/api"

const title = "Koyoi"

// A lock screen can be read by anyone nearby, so the text names no member and quotes no post or event.
var bodies = map[api.Locale]map[api.NotificationType]string{
	api.LocaleEn: {
		api.NotificationTypeLike:    "You have a new like.",
		api.NotificationTypeComment: "You have a new comment.",
		api.NotificationTypeFollow:  "You have a new follower.",
		api.NotificationTypeEvent:   "A new event has started.",
	},
	api.LocaleJa: {
		api.NotificationTypeLike:    "いいねが届きました",
		api.NotificationTypeComment: "コメントが届きました",
		api.NotificationTypeFollow:  "新しくフォローされました",
		api.NotificationTypeEvent:   "新しいイベントが始まりました",
	},
}
