import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

export function ThreadCard({
  threadId,
  ...row
}: ListRowProps & { threadId: string }) {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        {...row}
        onPress={() => navigation.navigate('AdvisorChat', { threadId })}
      />
    </Card>
  );
}
