import { radius, Skeleton, SkeletonRows } from "@stillin/ui";

export function InsightsSkeleton() {
  return (
    <>
      <Skeleton height={210} radius={radius.hero} />
      <SkeletonRows count={4} />
    </>
  );
}
