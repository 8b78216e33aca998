export default {title: 'CSVから取り込む'};
