import { getServerNow } from "@stillin/api-client";
import { Banner, Button, Card, SectionHeading, Text } from "@stillin/ui";
import FastForward from "lucide-react-native/icons/fast-forward";
import Radio from "lucide-react-native/icons/radio";

import { formatDateTime } from "@/lib/time/format";

import { usePlayGameweek } from "./dev-api";

interface PlayControlsProps {
  gameweek: number | null;
  onDone: () => void;
}

export function PlayControls({ gameweek, onDone }: PlayControlsProps) {
  const play = usePlayGameweek();
  if (gameweek === null) {
    return (
      <Banner message="There is no demo gameweek to play: the season is over, or the server reads a real feed. Start again with npm run dev -- --reset." />
    );
  }

  function getButtonProps(isStoppingLive: boolean) {
    return {
      loading: play.isPending && play.variables === isStoppingLive,
      disabled: play.isPending,
      onPress: () => play.mutate(isStoppingLive, { onSuccess: onDone }),
    };
  }

  return (
    <>
      <Card>
        <SectionHeading title={`Gameweek ${gameweek}`} caption={formatDateTime(getServerNow())} />
        <Text color="$muted">
          Make your own picks first. The demo&apos;s other players pick by themselves, and then the
          server&apos;s clock moves on.
        </Text>
      </Card>
      {play.isError && <Banner tone="danger" message={play.error.message} />}
      <Button
        variant="secondary"
        icon={Radio}
        label="Play to Saturday afternoon"
        {...getButtonProps(true)}
      />
      <Button icon={FastForward} label="Play the next gameweek" {...getButtonProps(false)} />
    </>
  );
}
