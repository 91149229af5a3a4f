import { Header, Screen } from "@stillin/ui";
import { useTranslation } from "react-i18next";

export default function InboxRoute() {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<Header variant="large" title={t("tabs.inbox")} />} />;
}
