import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ButtonRow } from "@/components/layout/ButtonRow";
import { ScrollingColumn } from "@/components/layout/ScrollingColumn";
import { TitleBar } from "@/components/layout/TitleBar";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { LONG_NOTES, type LongNote } from "@/core/release/fields";
import type { Release } from "@/core/release/release";
import { longTime } from "@/core/release/times";
import { QuickChangeSheet } from "@/domains/editing";
import { DeleteDialog } from "@/domains/releases";
import { BackButton } from "@/navigation/BackButton";
import { MissingReleaseScreen } from "@/navigation/MissingReleaseScreen";
import { SaveNotice } from "@/navigation/SaveNotice";
import { ScreenFrame } from "@/navigation/ScreenFrame";
import { useRoutes } from "@/navigation/useRoutes";
import { findRelease, useNotebook } from "@/store/state";
import { withCommas } from "@/utils/text";

import { useWalk } from "../hooks/useWalk";

import { NoteCard } from "./NoteCard";
import { SummaryCard } from "./SummaryCard";
import { WalkBar } from "./WalkBar";

export function ReleaseDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const current = useNotebook((state) => findRelease(state, id));
  // A release that is deleted here stays in sight while the screen slides away.
  const [deleted, setDeleted] = useState<Release>();
  const release = current ?? deleted;
  return release ? <Detail release={release} onDeleted={setDeleted} /> : <MissingReleaseScreen />;
}

interface DetailProps {
  release: Release;
  onDeleted: (release: Release) => void;
}

function Detail({ release, onDeleted }: DetailProps): ReactNode {
  const { id } = release;
  const { back, openEditor } = useRoutes();
  const walk = useWalk(id);
  const [prompt, setPrompt] = useState<LongNote | "delete">();
  const closePrompt = (): void => setPrompt(undefined);

  return (
    <ScreenFrame
      titleBar={
        <TitleBar
          title="Release"
          subtitle={walk && `${withCommas(walk.position)} of ${withCommas(walk.length)}`}
          leading={<BackButton />}
          trailing={
            <Button
              kind="plain"
              title="Edit"
              onPress={() => openEditor({ release: id })}
              testID="edit"
            />
          }
        />
      }
      bottomBar={walk && <WalkBar walk={walk} />}
    >
      <ScrollingColumn topic={id}>
        <SaveNotice />
        <SummaryCard release={release} />
        {LONG_NOTES.map((note) => (
          <NoteCard
            key={note}
            note={note}
            text={release[note]}
            onEdit={() => openEditor({ release: id, focus: note })}
            onAddLine={() => setPrompt(note)}
          />
        ))}
        <ButtonRow>
          <Button
            fills
            icon="copy-outline"
            title="Duplicate"
            onPress={() => openEditor({ release: id, as: "duplicate" })}
            testID="duplicate"
          />
          <Button
            fills
            icon="play-forward-outline"
            title="Start next release"
            onPress={() => openEditor({ release: id, as: "next", focus: "versionNote" })}
            testID="start-next"
          />
          <Button
            fills
            kind="dangerOutline"
            icon="trash-outline"
            title="Delete"
            onPress={() => setPrompt("delete")}
            testID="delete"
          />
        </ButtonRow>
        <View style={styles.times}>
          <Text variant="caption" color="secondary">
            Created {longTime(release.createdAt)}
          </Text>
          <Text variant="caption" color="secondary">
            Updated {longTime(release.updatedAt)}
          </Text>
        </View>
      </ScrollingColumn>
      {prompt === "delete" ? (
        <DeleteDialog
          ids={[id]}
          onDismiss={closePrompt}
          onDeleted={() => {
            onDeleted(release);
            closePrompt();
            back();
          }}
        />
      ) : (
        prompt && <QuickChangeSheet release={release} note={prompt} onClose={closePrompt} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ times: { alignItems: "center" } });
