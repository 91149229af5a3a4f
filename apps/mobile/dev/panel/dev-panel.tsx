import { Banner, SegmentedControl, Sheet, SkeletonRows } from "@stillin/ui";
import { useState } from "react";

import { useSessionStatus } from "@/lib/session";

import { apiBaseUrl } from "../api-base-url";
import { useDemo } from "./dev-api";
import { MailList } from "./mail-list";
import { EdgeHandle, SignInHandle } from "./panel-handles";
import { PlayControls } from "./play-controls";
import { TestLogins } from "./test-logins";

type Section = "play" | "logins" | "mail";

const SIGNED_OUT_SECTIONS: { value: Section; label: string }[] = [
  { value: "logins", label: "Test logins" },
  { value: "mail", label: "Mail" },
];
const SIGNED_IN_SECTIONS: typeof SIGNED_OUT_SECTIONS = [
  { value: "play", label: "Play" },
  ...SIGNED_OUT_SECTIONS,
];

function SectionContent({ section, onDone }: { section: Section; onDone: () => void }) {
  const demo = useDemo();
  if (demo.isError) {
    return (
      <Banner
        tone="warning"
        message={`The development server at ${apiBaseUrl} isn't answering.`}
        action={{ label: "Try again", onPress: () => void demo.refetch() }}
      />
    );
  }
  if (!demo.data) return <SkeletonRows count={3} />;
  if (section === "mail") return <MailList />;
  if (section === "logins") return <TestLogins logins={demo.data.logins} onDone={onDone} />;
  return <PlayControls gameweek={demo.data.playableGameweek} onDone={onDone} />;
}

/** Test logins, the mail sent and the demo's clock, in a sheet over any screen. */
export function DevPanel() {
  const isSignedIn = useSessionStatus() === "signedIn";
  const [section, setSection] = useState<Section>("logins");
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  function openSection(initialSection: Section) {
    setSection(initialSection);
    setIsOpen(true);
  }

  return (
    <>
      {isSignedIn ? (
        <EdgeHandle onPress={() => openSection("play")} />
      ) : (
        <SignInHandle onPress={() => openSection("logins")} />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={closePanel}
        title="Dev panel"
        subtitle="Not part of the released app"
        closeLabel="Close"
        header={
          <SegmentedControl
            label="Dev panel sections"
            options={isSignedIn ? SIGNED_IN_SECTIONS : SIGNED_OUT_SECTIONS}
            value={section}
            onChange={setSection}
          />
        }
      >
        <SectionContent section={section} onDone={closePanel} />
      </Sheet>
    </>
  );
}
