package auth

import (
	"fmt"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/mail"
)

// Others may see a member's inbox or lock screen, so the message does not say what the app is for, and the subject
// does not hold the code.
var codeMessages = map[api.Locale]struct{ subject, bodyFormat string }{
	api.LocaleEn: {
		subject: "Your verification code",
		bodyFormat: "Enter this code in Koyoi:\n\n%s\n\nIt works once and expires in %d minutes. Don't share it with anyone.\n" +
			"If you didn't ask for it, you can ignore this email.\n",
	},
	api.LocaleJa: {
		subject: "確認コードのお知らせ",
		bodyFormat: "Koyoi で次の確認コードを入力してください。\n\n%s\n\n有効期限は%d分で、1回のみ使えます。コードは誰にも教えないでください。\n" +
			"お心当たりがない場合は、このメールを破棄してください。\n",
	},
}

func buildCodeMessage(address, code string, locale api.Locale) mail.Message {
	message := codeMessages[locale]
	return mail.Message{To: address, Subject: message.subject, Body: fmt.Sprintf(message.bodyFormat, code, codeLifetimeMinutes)}
}
