import { useTranslation } from "react-i18next";

import { useServices } from "../context/ServicesContext";

/** @returns {(page: import("../api/generated/types").LegalPageName) => Promise<void>} */
export default function useOpenLegalPage() {
  const { apiUrl, browser } = useServices();
  const { i18n } = useTranslation();
  return (page) => browser.open(`${apiUrl}/legal/${page}?locale=${i18n.language}`);
}
