import { Avatar, Banner, ListGroup, ListRow } from "@stillin/ui";

import { useTestLogin } from "./dev-api";
import type { Demo } from "./dev-api";

export function TestLogins({ logins, onDone }: { logins: Demo["logins"]; onDone: () => void }) {
  const login = useTestLogin();
  return (
    <>
      {login.isError && <Banner tone="danger" message={login.error.message} />}
      <ListGroup>
        {logins.map(({ name, description }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            leading={<Avatar name={name} />}
            hasChevron
            disabled={login.isPending}
            onPress={() => login.mutate(name, { onSuccess: onDone })}
          />
        ))}
      </ListGroup>
    </>
  );
}
