import ScanFace from "lucide-react-native/icons/scan-face";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { verifyOwner } from "../../store/appLockSlice";
import { preferencesChanged, selectIsAppLockEnabled } from "../../store/preferencesSlice";
import SwitchRow from "../ui/SwitchRow";

export default function AppLockRow() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const showToast = useToast();
  const { localAuthentication } = useServices();
  const isEnabled = useSelector(selectIsAppLockEnabled);

  async function enableLock() {
    if (!(await localAuthentication.isEnrolled())) {
      showToast({ icon: ScanFace, message: t("appLock.needsPasscode") });
    } else if (await dispatch(verifyOwner(t("appLock.enablePrompt")))) {
      dispatch(preferencesChanged({ isAppLockEnabled: true }));
    }
  }

  function disableLock() {
    dispatch(preferencesChanged({ isAppLockEnabled: false }));
  }

  return (
    <SwitchRow
      icon={ScanFace}
      title={t("appLock.title")}
      subtitle={t("appLock.subtitle")}
      value={isEnabled}
      onValueChange={isEnabled ? disableLock : enableLock}
    />
  );
}
