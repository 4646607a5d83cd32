import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { SectionHeading } from "@/components/SectionHeading";

interface RowGroupProps {
  title: string;
  /** ListRows. */
  children: ReactNode;
}

export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
