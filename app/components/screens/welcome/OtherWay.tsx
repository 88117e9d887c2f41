import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Text, type Action} from '../../ui';

interface OtherWayProps extends Action {
  prompt: string;
}

export function OtherWay({prompt, ...action}: OtherWayProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text color="quiet" centered style={styles.prompt}>
        {prompt}
      </Text>
      <Button variant="link" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  prompt: {maxWidth: '100%'},
});
