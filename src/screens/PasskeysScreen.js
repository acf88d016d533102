import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { useListPasskeysQuery, useRegisterPasskeyMutation } from "../api/passkeys";
import PasskeyRow from "../components/settings/PasskeyRow";
import RowSkeleton from "../components/skeletons/RowSkeleton";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import EmptyState from "../components/ui/EmptyState";
import ListPlaceholder from "../components/ui/ListPlaceholder";
import RequestError from "../components/ui/RequestError";
import RowGroup from "../components/ui/RowGroup";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import StaleContentBanner from "../components/ui/StaleContentBanner";
import { useToast } from "../context/ToastContext";

export default function PasskeysScreen() {
  const { t, i18n } = useTranslation("settings");
  const showToast = useToast();
  const query = useListPasskeysQuery(undefined, { refetchOnMountOrArgChange: true });
  const [registerPasskey, registration] = useRegisterPasskeyMutation();
  const passkeys = query.data?.items ?? [];

  async function addPasskey() {
    const { data } = await registerPasskey({ locale: i18n.language });
    if (data) showToast({ icon: KeyRound, message: t("passkeys.registered") });
  }

  return (
    <Screen
      scroll
      header={
        <>
          <StackHeader title={t("passkeys.title")} />
          {query.data ? <StaleContentBanner query={query} onRetry={query.refetch} /> : null}
        </>
      }
      footer={
        <>
          <RequestError error={registration.error} onRetry={addPasskey} />
          <Button icon={Plus} label={t("passkeys.add")} loading={registration.isLoading} onPress={addPasskey} />
        </>
      }
    >
      {passkeys.length > 0 ? (
        <RowGroup footer={t("passkeys.explanation")}>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </RowGroup>
      ) : (
        <ListPlaceholder
          query={query}
          skeleton={
            <Card>
              <RowSkeleton />
            </Card>
          }
          empty={<EmptyState icon={KeyRound} title={t("passkeys.empty")} message={t("passkeys.explanation")} />}
        />
      )}
    </Screen>
  );
}
