import {
  Badge,
  ListGroup,
  ListRow,
  RadioMark,
  SectionLabel,
  Shirt,
  Text,
  XStack,
  YStack,
} from "@stillin/ui";
import { useTranslation } from "react-i18next";

import { describeOpponent } from "@/lib/football/fixture-text";
import { formatProbability } from "@/lib/football/forecast";
import type { TeamLookup } from "@/lib/football/teams";
import type { PlanOption } from "@/lib/planner/plan-options";
import { formatDate } from "@/lib/time/format";

interface SelectionProps {
  selected: PlanOption | null;
  getTeam: TeamLookup;
  onSelect: (option: PlanOption) => void;
}

function OptionRow(props: SelectionProps & { option: PlanOption; isDouble: boolean }) {
  const { option, isDouble, selected, getTeam, onSelect } = props;
  const { t } = useTranslation("planner");
  const { teamId, fixture, winProbability, clashes } = option;
  const team = getTeam(teamId);
  const isSelected = option === selected;
  const subtitleParts = fixture
    ? [describeOpponent(fixture, teamId, getTeam), isDouble && formatDate(fixture.kickoff)]
    : [];

  return (
    <ListRow
      role="radio"
      title={team.name}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      isSelected={isSelected}
      onPress={() => onSelect(option)}
      leading={<Shirt shirt={team.shirt} isGreyed={clashes.some(({ kind }) => kind === "used")} />}
      trailing={
        <>
          {fixture && <Text variant="strong">{formatProbability(winProbability)}</Text>}
          <RadioMark isSelected={isSelected} />
        </>
      }
    >
      {clashes.length > 0 && (
        <XStack flexWrap="wrap" gap="$1">
          {clashes.map(({ kind, otherGameweek }) => (
            <Badge
              key={`${kind}-${otherGameweek}`}
              tone={kind === "used" ? "neutral" : "warning"}
              label={t(`clashBadges.${kind}`, { otherGameweek })}
            />
          ))}
        </XStack>
      )}
    </ListRow>
  );
}

interface PlanOptionListProps extends SelectionProps {
  options: PlanOption[];
  /** The team whose options come first, so that a preselected option is in view. */
  pinnedTeamId?: number;
}

/** Lists the options without clashes before those with clashes. Both can be selected. */
export function PlanOptionList({ options, pinnedTeamId, ...props }: PlanOptionListProps) {
  const { t } = useTranslation("planner");
  const pinned = options.filter(({ teamId }) => teamId === pinnedTeamId);
  const others = options.filter(({ teamId }) => teamId !== pinnedTeamId);
  const sections = [
    { title: t("editor.pinned", { count: pinned.length }), items: pinned },
    { title: t("editor.available"), items: others.filter(({ clashes }) => clashes.length === 0) },
    { title: t("editor.clashing"), items: others.filter(({ clashes }) => clashes.length > 0) },
  ];

  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => (
      <YStack key={title} gap="$3">
        <SectionLabel>{title}</SectionLabel>
        <ListGroup role="radiogroup" aria-label={title}>
          {items.map((option) => (
            <OptionRow
              key={`${option.teamId}-${option.fixture?.id}`}
              option={option}
              isDouble={items.some((other) => other !== option && other.teamId === option.teamId)}
              {...props}
            />
          ))}
        </ListGroup>
      </YStack>
    ));
}
