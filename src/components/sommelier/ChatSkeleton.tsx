import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';

export function ChatSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.question}>
        <SkeletonBlock width="60%" height={48} />
      </View>
      <SkeletonBlock height={144} />
      <SkeletonBlock height={96} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-end' },
});
