import { Banner, EmptyState, ListGroup, ListRow, SkeletonRows, Text } from "@stillin/ui";
import MailIcon from "lucide-react-native/icons/mail";
import { useState } from "react";

import { useMail } from "./dev-api";
import type { Mail } from "./dev-api";

function MailRow({ mail, isNewest }: { mail: Mail; isNewest: boolean }) {
  const [isExpanded, setIsExpanded] = useState(isNewest);
  return (
    <ListRow
      title={mail.subject}
      subtitle={`To ${mail.to}`}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {isExpanded && <Text>{mail.text.trim()}</Text>}
    </ListRow>
  );
}

/** The server's latest messages, newest first. */
export function MailList() {
  const { data, error } = useMail();
  if (error) return <Banner tone="danger" message={error.message} />;
  if (!data) return <SkeletonRows count={3} />;
  if (data.items.length === 0) {
    return (
      <EmptyState
        icon={MailIcon}
        title="No mail yet"
        message="Sign-in codes, reminders and results arrive here instead of being sent."
      />
    );
  }
  return (
    <ListGroup>
      {data.items.map((mail, index) => (
        <MailRow key={`${index} ${mail.to} ${mail.subject}`} mail={mail} isNewest={index === 0} />
      ))}
    </ListGroup>
  );
}
